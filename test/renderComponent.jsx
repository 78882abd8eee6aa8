import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { ConfirmProvider } from '../src/components/sheet/ConfirmProvider';
import { createI18n } from '../src/i18n/createI18n';
import { PlatformContext } from '../src/platform/PlatformContext';

const clock = { now: () => new Date(2027, 0, 12, 9, 41) };

export function createProviders(platformOverrides) {
  const i18n = createI18n('en');
  const platform = { clock, ...platformOverrides };

  return function Providers({ children }) {
    return (
      <PlatformContext value={platform}>
        <I18nextProvider i18n={i18n}>
          <ConfirmProvider>{children}</ConfirmProvider>
        </I18nextProvider>
      </PlatformContext>
    );
  };
}

/** Renders a design system component in English, with no store and no server. */
export function renderComponent(element, platformOverrides) {
  return render(element, { wrapper: createProviders(platformOverrides) });
}
