.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  input,
  textarea {
    width: 100%;
    min-height: 52px;
    padding: 12px 14px;
    border: 1px solid var(--outline);
    border-radius: 14px;
    background: none;
    font-size: 1rem;
    appearance: none;
    resize: vertical;
    outline-offset: -1px;
  }
  ::-webkit-date-and-time-value {
    text-align: start;
  }
  [aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  input.mono {
    font-size: 1.25rem;
    text-align: center;
    text-transform: uppercase;
    letter-spacing: 0.05em;
  }
}
.fault {
  color: var(--danger);
  font-size: 0.8125rem;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 4px;
  padding: 0;
}
label.row {
  cursor: pointer;
  input {
    flex: none;
    width: 24px;
    height: 24px;
    display: grid;
    place-content: center;
    border: 1.5px solid var(--outline);
    border-radius: 7px;
    background: var(--background);
    appearance: none;
    cursor: inherit;
  }
  input[aria-invalid='true'] {
    border-color: var(--danger);
  }
  input:checked {
    border-color: var(--primary);
    background: var(--primary);
  }
  input:checked::after {
    content: '';
    width: 7px;
    height: 13px;
    box-sizing: border-box;
    border: solid var(--onPrimary);
    border-width: 0 2.5px 2.5px 0;
    transform: translateY(-1px) rotate(45deg);
  }
}
/* One real field lies over six drawn boxes, so that pasting and autofill work as in any field. */
.code {
  position: relative;
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 8px;
  width: 100%;
  max-width: 400px;
  margin: 0 auto;
  span {
    display: grid;
    place-items: center;
    min-height: 60px;
    border: 1px solid var(--outline);
    border-radius: 14px;
    font-size: 1.25rem;
    font-weight: 600;
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border: 0;
    outline: 0;
    background: none;
    color: transparent;
    caret-color: transparent;
    font-size: 1rem;
    opacity: 0.02;
  }
  &:focus-within .next {
    border-color: var(--primary);
    outline: 1px solid var(--primary);
  }
}
