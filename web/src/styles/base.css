* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  -webkit-text-size-adjust: 100%;
  /* Keeps whatever has the focus clear of the action bar. */
  scroll-padding-bottom: min(11rem, 45vh);
}
body {
  --sans: 'Montserrat Variable', system-ui, sans-serif;
  background: var(--background);
  color: var(--text);
  font: 500 0.9375rem/1.45 var(--sans);
  overflow-wrap: anywhere;
}
noscript p {
  padding: 16px;
}
h1 {
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.3;
}
h2,
strong {
  font-size: 1rem;
  font-weight: 600;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: var(--primary);
}
button,
input,
textarea {
  font: inherit;
  color: inherit;
}
button,
summary {
  cursor: pointer;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}
.muted,
.hint {
  color: var(--muted);
}
.hint {
  font-size: 0.8125rem;
}
.centred {
  text-align: center;
}
.mono {
  font-family: 'JetBrains Mono', ui-monospace, monospace;
  font-weight: 600;
}
.spoken {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
  user-select: none;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
  color: var(--tone, inherit);
}
.ionicon-fill-none {
  fill: none;
  stroke: currentColor;
}
.ionicon-stroke-width {
  stroke: currentColor;
  stroke-width: 32px;
}
.neutral {
  --tone: var(--muted);
  --tint: var(--line);
}
.primary {
  --tone: var(--primary);
  --tint: var(--primaryTint);
}
.success {
  --tone: var(--success);
  --tint: var(--successTint);
}
.warning {
  --tone: var(--warning);
  --tint: var(--warningTint);
}
.danger {
  --tone: var(--danger);
  --tint: var(--dangerTint);
}
.spinner {
  flex: none;
  width: 20px;
  height: 20px;
  border: 2.5px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: turn 0.8s linear infinite;
}
@keyframes turn {
  to {
    transform: rotate(1turn);
  }
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
