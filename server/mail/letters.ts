import type { ConfirmedAct } from '@/domain/api/account';
import type { Language } from '@/domain/records';

export type Letter = { subject: string; text: string };
export type CodePurpose = 'sign_in' | ConfirmedAct;

const words = {
  ru: {
    sign_in: 'Код для входа в «Кресло»',
    export: 'Код для выгрузки данных из «Кресла»',
    delete_account: 'Код для удаления аккаунта в «Кресле»',
    codeNote:
      'Код действует 10 минут. Никому его не сообщайте. Если вы его не запрашивали, не вводите его.',
    inquiry: 'Новая заявка в «Кресле»',
    inquiryNote: 'С вашей страницы пришла заявка. Прочитать её можно в приложении:',
    inquiryOptOut: 'Эти письма можно отключить: Настройки → Страница для заявок.',
  },
  en: {
    sign_in: 'Your Kreslo sign-in code',
    export: 'Your code to export your Kreslo data',
    delete_account: 'Your code to delete your Kreslo account',
    codeNote:
      'The code works for 10 minutes. Share it with no one. If you did not ask for it, do not enter it.',
    inquiry: 'A new inquiry in Kreslo',
    inquiryNote: 'An inquiry has come from your page. Read it in the app:',
    inquiryOptOut: 'You can turn these e-mails off in Settings → Public page.',
  },
};

export const codeLetter = (purpose: CodePurpose, code: string, language: Language): Letter => ({
  subject: words[language][purpose],
  text: `${words[language][purpose]}: ${code}\n\n${words[language].codeNote}\n`,
});

export const inquiryLetter = (publicUrl: string, language: Language): Letter => ({
  subject: words[language].inquiry,
  text: `${words[language].inquiryNote}\n${publicUrl}/inquiries\n\n${words[language].inquiryOptOut}\n`,
});
