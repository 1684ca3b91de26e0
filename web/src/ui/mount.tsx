import { LANGUAGE_NAMES } from '@handfast/core/lang/language';
import { render, type VNode } from 'preact';
import { useErrorBoundary, useLayoutEffect, useState } from 'preact/hooks';
import { Icon } from './Icon';
import { LanguageContext, buildPageUrl, storeLanguageInUrl, getSelectedLanguage } from './language';
import { Pending } from './Pending';

function Frame({ children }: { children: VNode }): VNode {
  const [language, setLanguage] = useState(getSelectedLanguage);
  const [crash] = useErrorBoundary();
  const other = language === 'en' ? 'fr' : 'en';

  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  function switchLanguage(): void {
    storeLanguageInUrl(other);
    setLanguage(other);
  }

  return (
    <LanguageContext.Provider value={language}>
      <header>
        <a class="brand" href={buildPageUrl('/')}>
          <Icon name="mark" />
          Handfast
        </a>
        <button class="button plain primary" lang={other} onClick={switchLanguage}>
          {LANGUAGE_NAMES[other]}
        </button>
      </header>
      <main>{crash ? <Pending error={crash} onRetry={() => location.reload()} /> : children}</main>
    </LanguageContext.Provider>
  );
}

export function mount(content: VNode): void {
  const page = document.body.appendChild(document.createElement('div'));
  page.className = 'page';
  render(<Frame>{content}</Frame>, page);
}
