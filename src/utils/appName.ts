/** The product's name, which no language translates. */
export const APP_NAME = 'Splitline';
