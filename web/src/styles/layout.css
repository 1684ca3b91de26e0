.page {
  display: flex;
  flex-direction: column;
  max-width: 40rem;
  min-height: 100dvh;
  margin: auto;
  padding: 0 max(16px, env(safe-area-inset-right)) 0 max(16px, env(safe-area-inset-left));
  container-type: inline-size;
}
.page > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: inherit;
  font-size: 1.125rem;
  font-weight: 700;
  text-decoration: none;
  .icon {
    width: 30px;
    height: 30px;
  }
}
main,
.screen,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
main,
.screen {
  flex: 1;
}
.stack {
  gap: 8px;
}
.split {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-evenly;
  gap: 0 16px;
}
.hero {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  text-align: center;
  text-wrap: balance;
  .card {
    min-width: min(100%, 12.5rem);
    margin-top: 12px;
  }
}
.status-line {
  font-size: 0.8125rem;
}
.disc {
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  margin-bottom: 4px;
  border-radius: 50%;
  background: var(--tint);
  .icon {
    width: 34px;
    height: 34px;
  }
}
.loading {
  margin: 30vh auto auto;
  color: var(--primary);
}
.actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin: auto -16px 0;
  padding: 12px 16px max(16px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--line);
  background: var(--background);
}
.legal {
  justify-content: center;
  margin-top: auto;
  gap: 0 8px;
  a {
    padding: 13px 8px;
    color: var(--muted);
    font-size: 0.8125rem;
  }
}
.legal + .actions {
  margin-top: -12px;
}
.display {
  white-space: pre-line;
  margin-top: 24px;
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
}
.lead {
  max-width: 30rem;
  color: var(--muted);
  font-size: 1rem;
}
.prose {
  margin-top: 8px;
  line-height: 1.6;
}
.sheet {
  width: 100%;
  max-width: 30rem;
  max-height: 92dvh;
  margin: auto auto 0;
  padding: 24px 16px max(16px, env(safe-area-inset-bottom));
  border: 1px solid var(--line);
  border-radius: 32px 32px 0 0;
  background: var(--background);
  color: inherit;
  animation: rise 0.2s ease-out;
  h2 {
    font-size: 1.25rem;
    text-wrap: balance;
  }
  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }
}
@keyframes rise {
  from {
    transform: translateY(40px);
  }
}
/* A message with no content below it is centred between the header and the footer. */
@media (max-width: 699px) {
  .hero:first-child:has(+ .legal, + .actions) {
    margin-top: auto;
  }
}
/* On a large screen the actions follow the content, where a thumb is no reason to keep them at the foot. */
@media (min-width: 700px) {
  .page > header {
    padding: 24px 0 32px;
  }
  .legal {
    margin-top: 0;
  }
  .actions {
    margin-top: 0;
    padding-inline: max(16px, calc(50% - 12rem));
  }
  .sheet {
    margin: auto;
    padding-inline: 24px;
    border-radius: 32px;
  }
}
/* Turned sideways, or with large text, a fixed bar would leave no room to read. */
@media (max-height: 28em) {
  .actions {
    position: relative;
  }
}
@container (max-width: 14rem) {
  .actions {
    position: relative;
  }
}
.actions:empty {
  position: static;
  border: 0;
}
