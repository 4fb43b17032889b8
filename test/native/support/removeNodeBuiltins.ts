// Node has these, and the Hermes of React Native 0.86 does not.
Reflect.deleteProperty(global, 'TextDecoder');
Reflect.deleteProperty(global, 'structuredClone');
Reflect.deleteProperty(Array.prototype, 'toSorted');
