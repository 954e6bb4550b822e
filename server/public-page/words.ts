import { limits } from '@/domain/limits';

const ru = {
  heading: 'Оставить заявку',
  name: 'Как к вам обращаться',
  contact: 'Телефон, почта или мессенджер',
  message: 'С чем хотите поработать (необязательно)',
  consent: 'Даю согласие на обработку этих данных, чтобы со мной связались',
  policy: 'Политика обработки данных',
  operator: 'Данные хранит',
  send: 'Отправить',
  sent: 'Заявка отправлена',
  sentNote: 'Спасибо. С вами свяжутся по контакту, который вы оставили.',
  notFound: 'Страница не найдена',
  notFoundNote: 'Проверьте ссылку или попросите новую у специалиста.',
  problems: {
    name: `Укажите имя, не длиннее ${limits.name} знаков.`,
    contact: `Укажите, как с вами связаться, не длиннее ${limits.contact} знаков.`,
    message: `Сократите сообщение до ${limits.message} знаков.`,
    consent: 'Без согласия отправить заявку нельзя.',
    rate: 'Слишком много заявок. Попробуйте позже.',
    tooLarge: 'Текст слишком длинный. Вернитесь назад и сократите его.',
    failed: 'Не удалось отправить. Попробуйте ещё раз через минуту.',
  },
};

const en: typeof ru = {
  heading: 'Send an inquiry',
  name: 'Your name',
  contact: 'Phone, e-mail or messenger',
  message: 'What you would like to work on (optional)',
  consent: 'I agree to the processing of these details so that I can be contacted',
  policy: 'Privacy policy',
  operator: 'Data is kept by',
  send: 'Send',
  sent: 'Your inquiry has been sent',
  sentNote: 'Thank you. You will hear back at the contact you left.',
  notFound: 'Page not found',
  notFoundNote: 'Check the link, or ask the specialist for a new one.',
  problems: {
    name: `Enter a name of up to ${limits.name} characters.`,
    contact: `Enter a contact of up to ${limits.contact} characters.`,
    message: `Shorten the message to ${limits.message} characters.`,
    consent: 'The inquiry cannot be sent without your consent.',
    rate: 'Too many inquiries. Try again later.',
    tooLarge: 'The text is too long. Go back and shorten it.',
    failed: 'It could not be sent. Try again in a minute.',
  },
};

export const words = { ru, en };
export type Problem = keyof typeof ru.problems;
