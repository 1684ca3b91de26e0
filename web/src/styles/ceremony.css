.step-header {
  display: grid;
  grid-template-columns: 44px 1fr 44px;
  align-items: center;
  text-align: center;
}
.page:has(.step-header) {
  padding-top: 12px;
  > header {
    display: none;
  }
}
/* On a short screen the icon would push the pad behind the action bar. */
@media (max-height: 43.75em) {
  main:has(.pad) .disc {
    display: none;
  }
}
/* The outline is a shadow because a border would offset the SVG from the pointer's coordinates. */
.pad {
  position: relative;
  width: min(100%, 90svh, 30rem);
  margin: 0 auto;
  border-radius: 20px;
  background: var(--sheet);
  box-shadow: 0 0 0 1px var(--outline);
  cursor: crosshair;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
  forced-color-adjust: none;
  svg {
    position: relative;
    display: block;
    fill: none;
    stroke: var(--ink);
    stroke-linecap: round;
    stroke-linejoin: round;
  }

  circle {
    visibility: hidden;
  }
  &:focus-visible circle {
    visibility: visible;
  }
}
.pad-name {
  position: absolute;
  inset: auto 16px 0;
  padding: 8px 0;
  border-top: 1px solid color-mix(in srgb, var(--ink) 15%, var(--sheet));
  overflow: hidden;
  color: color-mix(in srgb, var(--ink) 72%, var(--sheet));
  font-size: 13px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.pad:not(:focus-visible) ~ #pad-keys {
  display: none;
}
.signature {
  width: 100%;
  height: 104px;
  padding: 8px 16px;
  border-radius: 14px;
  background: var(--sheet);
  object-fit: scale-down;
}
