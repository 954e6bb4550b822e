export const getLocales = () => [{ languageCode: 'en' }];
export const getCalendars = () => [{ timeZone: 'Europe/Moscow' }];
