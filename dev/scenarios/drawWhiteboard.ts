const WIDTH = 1200;
const HEIGHT = 800;
const AXES_PATH = 'M180 170V680H1040';
const CURVE_COLORS = ['#1D5FC4', '#C0283A'];

/** Returns a PNG of a graph on a whiteboard. Each of `curvePaths` is SVG path data. Needs a browser. */
export async function drawWhiteboard(title: string, curvePaths: string[]): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  const gradient = context.createLinearGradient(0, 0, WIDTH, HEIGHT);
  gradient.addColorStop(0, '#F7F6F1');
  gradient.addColorStop(1, '#DCDFE3');
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = '#15161C';
  context.font = '60px sans-serif';
  context.fillText(title, 170, 115);

  context.lineWidth = 10;
  context.lineCap = 'round';
  context.stroke(new Path2D(AXES_PATH));
  curvePaths.forEach((path, index) => {
    context.strokeStyle = CURVE_COLORS[index] ?? context.fillStyle;
    context.stroke(new Path2D(path));
  });

  const blob = await canvas.convertToBlob({ type: 'image/png' });
  return new Uint8Array(await blob.arrayBuffer());
}
