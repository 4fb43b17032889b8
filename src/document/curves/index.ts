export {getCurveValueRange, type PointRange} from './curveExtent';
export * from './editPoints';
export {createLinearPoint} from './handles';
export {findPointIndex, sampleCurve} from './sampleCurve';
export {simplifyCurve} from './simplifyCurve';
