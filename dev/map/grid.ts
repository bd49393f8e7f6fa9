export const GRID_IMAGE = 'grid';

const SIZE = 64;
const FAINT_GREY = [128, 140, 160, 48];

/** One square of the grid on bare ground, over which a followed car is seen to move. */
export function gridImage() {
  const data = new Uint8Array(SIZE * SIZE * 4);
  for (let along = 0; along < SIZE; along++) {
    data.set(FAINT_GREY, along * 4);
    data.set(FAINT_GREY, along * SIZE * 4);
  }
  return {width: SIZE, height: SIZE, data};
}
