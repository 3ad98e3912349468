/** `notSaved` lasts from a failed write until every failed change is stored. */
export type SaveStatus = 'saving' | 'saved' | 'notSaved';
