export const status = {
  power: { pause: 'Pause', resume: 'Resume' },
};
