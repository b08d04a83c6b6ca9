/** A folder with an upward arrow cut out of it, in a 24 by 24 box. Fill it with the even-odd rule. */
export const LOGO_PATH =
  'M4.5 4h4.4a2 2 0 0 1 1.45.62L12 6.4h7.5A2.5 2.5 0 0 1 22 8.9v8.6a2.5 2.5 0 0 1-2.5 2.5h-15A2.5 2.5 0 0 1 2 17.5v-11A2.5 2.5 0 0 1 4.5 4z' +
  'M12.64 9.56a.9.9 0 0 0-1.28 0l-2.9 2.9a.9.9 0 0 0 1.28 1.28l1.36-1.37v4.13a.9.9 0 0 0 1.8 0v-4.13l1.36 1.37a.9.9 0 0 0 1.28-1.28z';
