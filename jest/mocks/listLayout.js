export const ROW_HEIGHT = 200;

const LIST_LAYOUT = { x: 0, y: 0, width: 360, height: 800 };

export const measurements = {
  measureParentSize: () => LIST_LAYOUT,
  measureFirstChildLayout: () => LIST_LAYOUT,
  measureItemLayout: () => ({ ...LIST_LAYOUT, height: ROW_HEIGHT }),
};
