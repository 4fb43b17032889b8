export {getCurveValueRange, type PointRange} from './curveExtent';
export * from './editPoints';
export {findPointIndex, sampleCurve} from './sampleCurve';
export {simplifyCurve} from './simplifyCurve';
