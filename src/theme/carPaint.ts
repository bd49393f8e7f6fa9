const shared = {
  trim: '#0A101C',
  cabin: '#060A12',
  seat: '#39465E',
  tyre: '#11161F',
  sidewall: '#28303E',
  rimLight: '#F1F5FA',
  rimDark: '#8492A8',
  gleam: '#FFFFFF',
  lampOff: '#8C9AB2',
  tailOff: '#8A2230',
  tailOn: '#FF4D4D',
  signal: '#FFB528',
};

/** Navy on the light ground. `body` runs from the roof to the sill. */
export const lightCar = {
  ...shared,
  body: ['#3F66B0', '#4C76C2', '#23468C', '#152D5E', '#1E3C79', '#0E1F44'],
  glass: ['#2C3C58', '#0A111F'],
  seam: '#081530',
  chrome: '#C9D6EA',
  beam: '#FFD666',
  floor: '#33415C',
  shadow: '#0B1320',
};

export type CarPaint = typeof lightCar;

/** Silver on the dark ground, where navy would vanish. */
export const darkCar: CarPaint = {
  ...shared,
  body: ['#E4EBF6', '#FFFFFF', '#CBD6E7', '#97A7C1', '#B6C3D8', '#6C7C98'],
  glass: ['#3A4F76', '#111B30'],
  tyre: '#1B2230',
  sidewall: '#39445A',
  seam: '#4A5A76',
  chrome: '#55657F',
  beam: '#CFE3FF',
  floor: '#5574AD',
  shadow: '#000000',
};
