/** The keys of English, less its singular forms, which Chinese does not have. */
type Translation<Texts> = {
  [Key in keyof Texts as Key extends `${string}_one` ? never : Key]: Texts[Key] extends string
    ? string
    : Translation<Texts[Key]>;
};

export interface Section<Texts> {
  en: Texts;
  zh: Translation<Texts>;
}

/** Pairs the two languages of one screen, so that a missing translation is a type error. */
export function defineSection<Texts>(section: { en: Texts; zh: NoInfer<Translation<Texts>> }): Section<Texts> {
  return section;
}
