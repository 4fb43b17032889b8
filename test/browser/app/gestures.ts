import {getBounds} from './appDriver';

const ROW_PITCH_PX = 60;
const GRIP_INSET_PX = 22;

/** Drags a row by its grip past `rowCount` rows; negative is upwards. */
export async function dragRow(touch, row, rowCount, options) {
  const {x, y, width, height} = await getBounds(row);
  const distance = (rowCount + Math.sign(rowCount) / 2) * ROW_PITCH_PX;
  await touch.dragBy(
    {x: x + width - GRIP_INSET_PX, y: y + height / 2},
    {y: distance},
    options,
  );
}

export async function dragBlockEdge(touch, block, edge, distance) {
  const {x, y, width, height} = await getBounds(block);
  const edgeX = edge === 'start' ? x + 4 : x + width - 4;
  await touch.dragBy({x: edgeX, y: y + height / 2}, {x: distance});
}
