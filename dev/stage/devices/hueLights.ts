export interface HueLight {
  name: string;
  type: 'Extended color light' | 'Dimmable light';
  /** A dimmable light has no `hue` or `sat`. */
  state: {
    on: boolean;
    bri: number;
    hue?: number;
    sat?: number;
    reachable: boolean;
    /** Of the latest command, in steps of 100 ms. */
    transitiontime: number;
  };
}

export type HueLights = Record<string, HueLight>;

const DEFAULT_TRANSITION_TIME = 4;

export function createHueError(
  type: number,
  address: string,
  description: string,
) {
  return {error: {type, address, description}};
}

export function createHueLights(): HueLights {
  const state = {on: false, bri: 254, reachable: true, transitiontime: 0};
  const createColorLight = (name: string): HueLight => ({
    name,
    type: 'Extended color light',
    state: {...state, hue: 8000, sat: 140},
  });
  return {
    1: createColorLight('Table lamp'),
    2: createColorLight('Window'),
    3: {name: 'Mirror', type: 'Dimmable light', state},
  };
}

/** Applies each parameter separately, so a command can succeed in part. */
export function applyLightState(
  {state}: HueLight,
  stateAddress: string,
  changes: Partial<HueLight['state']>,
) {
  const willBeOn = changes.on ?? state.on;
  state.transitiontime = DEFAULT_TRANSITION_TIME;
  return Object.entries(changes).map(([name, value]) => {
    const address = `${stateAddress}/${name}`;
    if (!Object.hasOwn(state, name)) {
      return createHueError(6, address, `parameter, ${name}, not available`);
    }
    if (!willBeOn && name !== 'on' && name !== 'transitiontime') {
      return createHueError(
        201,
        address,
        `parameter, ${name}, is not modifiable. Device is set to off.`,
      );
    }
    Object.assign(state, {[name]: value});
    return {success: {[address]: value}};
  });
}
