.text {
  position: relative;
  font:
    400 1rem/1.625 'Noto Serif',
    Georgia,
    serif;
  white-space: pre-wrap;
  tab-size: 4;
  > :empty {
    height: 0.8rem;
  }
  h2,
  h3,
  h4 {
    margin: 4px 0;
    font: 600 1.0625rem/1.4 var(--sans);
  }
  h3 {
    font-size: 1rem;
  }
  h4 {
    font-size: 0.9375rem;
  }
}
ins,
del {
  position: relative;
  padding: 0 2px;
  border-radius: 3px;
  background: var(--tint);
  color: var(--tone);
}
del + ins {
  margin-inline-start: 3px;
}
.end {
  display: flex;
  align-items: center;
  gap: 12px;
  border-radius: 4px;
  &::before,
  &::after {
    content: '';
    flex: 1;
    border-top: 1px solid var(--line);
  }
}
.read {
  position: absolute;
  inset: -2px 0 auto;
  height: 3px;
  background: linear-gradient(to right, var(--primary) var(--share, 0%), var(--line) 0);
}
.version-label {
  display: flex;
  flex: 1 1 7rem;
  flex-direction: column;
}
.diff-base {
  display: flex;
  flex-direction: column;
  align-items: center;
  text-align: center;
  .button.plain {
    margin-block: -8px -12px;
    font-size: inherit;
  }
}
