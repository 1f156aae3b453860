/** The country whose national ID card the app presents first. */
export const homeCountry = {
  alpha3: 'ESP',
  /** The DNI prints a card access number, which is shorter to type than its MRZ key. */
  defaultIdCardKey: 'can',
} as const;
