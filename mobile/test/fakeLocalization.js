/** The device's side of expo-localization. */
export const fakeLocalization = {
  uses24hourClock: false,
  reset() {
    this.uses24hourClock = false;
  },
};

export const expoLocalizationModule = {
  getCalendars: () => [{ uses24hourClock: fakeLocalization.uses24hourClock }],
};
