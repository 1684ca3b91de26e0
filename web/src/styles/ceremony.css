.step-header {
  display: grid;
  grid-template-columns: 44px 1fr 44px;
  align-items: center;
  text-align: center;
}
/* A shadow draws the edge, because a border would shift the ink away from the finger. */
.pad {
  width: min(100%, 120svh, 32rem);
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
    display: block;
    fill: none;
    stroke: var(--ink);
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  line {
    opacity: 0.2;
  }
  circle {
    visibility: hidden;
  }
  &:focus-visible circle {
    visibility: visible;
  }
}
@media (pointer: coarse) {
  .pad:not(:focus-visible) ~ #pad-keys {
    display: none;
  }
}
.signature {
  width: 100%;
  height: 104px;
  padding: 8px 16px;
  border-radius: 14px;
  background: var(--sheet);
  object-fit: scale-down;
}
/* Nobody reaches the button that signs without passing the sentence that they agree to. */
.actions.in-line {
  position: relative;
}
