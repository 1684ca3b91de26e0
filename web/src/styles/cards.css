.card {
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
}
.facts {
  display: flex;
  flex-direction: column;
  gap: 12px;
  dt {
    color: var(--muted);
    font-size: 0.8125rem;
  }
  dd {
    font-weight: 600;
  }
}
.hash {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1ch;
  max-width: 36ch;
  font-size: 0.8125rem;
}
.rows {
  padding-block: 2px;
  > * + * {
    border-top: 1px solid var(--line);
  }
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 10px 0;
}
.grow {
  flex: 1;
  min-width: 0;
}
.pill {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 99px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
  .icon {
    width: 1.2em;
    height: 1.2em;
  }
  .hero & {
    gap: 8px;
    padding: 8px 16px;
    font-size: 1rem;
  }
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.875rem;
}
details.card {
  padding-block: 0;
  summary {
    min-height: 60px;
    border-radius: 14px;
    list-style: none;
  }
  summary::-webkit-details-marker {
    display: none;
  }
  &[open] {
    padding-bottom: 16px;
  }
  &[open] summary > .icon:last-child {
    transform: scaleY(-1);
  }
}
.bars {
  display: flex;
  gap: 4px;
  span {
    flex: 1;
    height: 5px;
    border-radius: 3px;
    background: var(--tone, var(--line));
  }
}
.journey {
  display: flex;
  justify-content: center;
  text-align: center;
}
.journey li {
  flex: 0 1 9rem;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 4px 0;
  .icon {
    width: 24px;
    height: 24px;
  }
}
.points .row {
  align-items: start;
  gap: 16px;
  padding: 16px 0;
  .icon {
    width: 24px;
    height: 24px;
  }
}
