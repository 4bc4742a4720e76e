/** The keys of an English section, less the singulars, which Chinese does not have. */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

type WithoutPlural<Key extends string> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** Every string's dotted path. i18next's own key types take seconds longer to check. */
export type KeysOf<Section> = {
  [Key in keyof Section & string]: Section[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${KeysOf<Section[Key]>}`;
}[keyof Section & string];
