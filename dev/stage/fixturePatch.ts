/** The DMX channels of the fixtures that the virtual stage draws. */
export const FIXTURE_PATCH = {
  universe: 0,
  spotChannel: 1,
  /** The red channel of each RGB wash, from left to right. */
  washStartChannels: [2, 5, 8, 11],
  strobeChannel: 14,
};
