/** The link that the widget opens. */
export const HOME_LINK = 'dorong://home';
