import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@parafa/domain/limits';

export const PAGE_TEXTS = {
  pl: {
    languageName: 'Polski',
    languageNavigation: 'Język',
    workspace: 'Przestrzeń firmy',
    email: 'E-mail',
    password: 'Hasło',
    showPassword: 'Pokaż hasło',
    signIn: {
      title: 'Zaloguj się',
      submit: 'Zaloguj się',
      help: 'Nie pamiętasz hasła? Poproś administratora o link do ustawienia nowego.',
    },
    activate: {
      title: 'Ustaw hasło',
      resetTitle: 'Ustaw nowe hasło',
      password: 'Nowe hasło',
      hint: `Co najmniej ${MIN_PASSWORD_LENGTH} znaków. Dobrze sprawdza się kilka niepowiązanych słów.`,
      submit: 'Zapisz hasło',
      resetHelp: 'Po zmianie hasła trzeba zalogować się ponownie na każdym urządzeniu.',
    },
    activated: {
      title: 'Hasło zapisane',
      message:
        'Otwórz aplikację Parafa na telefonie i\u00a0zaloguj się tymi danymi oraz nowym hasłem.',
    },
    errors: {
      wrong_credentials: 'Nieprawidłowa przestrzeń firmy, e-mail lub hasło.',
      rate_limited: 'Zbyt wiele nieudanych prób. Spróbuj ponownie za 15 minut.',
      password_too_short: `Hasło jest za krótkie. Wpisz co najmniej ${MIN_PASSWORD_LENGTH} znaków.`,
      password_too_common: 'To hasło jest zbyt popularne i łatwo je odgadnąć. Wybierz inne.',
      password_too_long: `Hasło jest za długie. Wpisz najwyżej ${MAX_PASSWORD_LENGTH} znaków.`,
    },
    notices: {
      invalidRequest: {
        title: 'Nie można otworzyć tej strony',
        message:
          'Jej adres jest niepełny lub nieprawidłowy. Wróć do aplikacji Parafa i zacznij od nowa.',
      },
      expiredLink: {
        title: 'Ten link już nie działa',
        message:
          'Link działa tylko raz i jest ważny przez 72 godziny. Jeśli masz już hasło, zaloguj się w aplikacji Parafa. Jeśli nie, poproś administratora o nowy link.',
      },
      serverError: {
        title: 'Coś poszło nie tak',
        message: 'Spróbuj ponownie za chwilę. Jeśli to się powtórzy, powiadom administratora.',
      },
    },
  },
  en: {
    languageName: 'English',
    languageNavigation: 'Language',
    workspace: 'Company workspace',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show password',
    signIn: {
      title: 'Sign in',
      submit: 'Sign in',
      help: 'Forgot your password? Ask your administrator for a link to set a new one.',
    },
    activate: {
      title: 'Set your password',
      resetTitle: 'Set a new password',
      password: 'New password',
      hint: `At least ${MIN_PASSWORD_LENGTH} characters. Try a few unrelated words.`,
      submit: 'Save password',
      resetHelp: 'After the change, you will need to sign in again on each device.',
    },
    activated: {
      title: 'Password saved',
      message:
        'Open the Parafa app on your phone and sign in with these details and your new password.',
    },
    errors: {
      wrong_credentials: 'The workspace, e-mail or password is incorrect.',
      rate_limited: 'Too many failed attempts. Try again in 15 minutes.',
      password_too_short: `This password is too short. Use at least ${MIN_PASSWORD_LENGTH} characters.`,
      password_too_common: 'This password is too common and easy to guess. Choose another.',
      password_too_long: `This password is too long. Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    },
    notices: {
      invalidRequest: {
        title: 'This page can’t be opened',
        message:
          'Its address is incomplete or incorrect. Go back to the Parafa app and start again.',
      },
      expiredLink: {
        title: 'This link no longer works',
        message:
          'A link works once and is valid for 72 hours. If you already have a password, sign in with the Parafa app. If not, ask your administrator for a new link.',
      },
      serverError: {
        title: 'Something went wrong',
        message: 'Try again in a moment. If it happens again, tell your administrator.',
      },
    },
  },
};
