// Replaces the style sheet's import, which only Metro can compile. See registerStyles.ts.
export {};
