.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 26px;
  background: var(--tone);
  color: var(--onPrimary);
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  transition: opacity 0.1s;
  .icon {
    color: inherit;
  }
  &:active {
    opacity: 0.7;
  }
  &.tinted {
    background: var(--tint);
    color: var(--tone);
  }
  &.plain {
    min-height: 44px;
    padding: 4px 0;
    background: none;
    color: var(--tone);
    font-size: 0.9375rem;
  }
  &:disabled {
    color: var(--muted);
    cursor: default;
  }
  &.filled:disabled {
    background: var(--line);
  }
}
.round {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 1px solid var(--line);
  border-radius: 50%;
  background: none;
  &:active {
    opacity: 0.6;
  }
}
.segments {
  display: flex;
  flex-wrap: wrap;
  padding: 3px;
  border-radius: 25px;
  background: var(--card);
  > * {
    flex: auto;
    min-height: 44px;
    padding: 4px 12px;
    border: 0;
    border-radius: 22px;
    background: none;
    color: var(--muted);
    font-size: 0.8125rem;
    font-weight: 600;
  }
  > :active {
    opacity: 0.7;
  }
  > [aria-pressed='true'] {
    border: 1px solid transparent;
    background: var(--primary);
    color: var(--onPrimary);
  }
}
@media (hover: hover) {
  .button:not(:disabled):hover {
    filter: brightness(0.95);
  }
  .button.plain:not(:disabled):hover {
    text-decoration: underline;
  }
}
.pair {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 8px 0;
  > * {
    flex: 1 1 15rem;
  }
}
/* Padding on a link in a line of text widens its target and moves nothing. */
.reach {
  padding: 13px 0;
}
