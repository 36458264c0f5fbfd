import type { View } from 'react-native';

import { FRAME_BACKGROUND } from '@/lib/domain/photos/framing';
import { PHOTO_EDGE } from '@/lib/domain/photos/limits';

import { drawJpeg } from './canvas-jpeg';

/** The largest box in the view that holds this photo and nothing else. */
function frameOf(inner: HTMLElement, view: HTMLElement): HTMLElement {
  const outer = inner.parentElement!;
  const isLargest = inner === view || outer.textContent || outer.querySelectorAll('img').length > 1;
  return isLargest ? inner : frameOf(outer, view);
}

/** Word by word, so that each line breaks where the browser broke it. */
function drawWords(context: CanvasRenderingContext2D, text: Node): void {
  const { color, fontFamily, fontSize, fontStyle, fontWeight } = getComputedStyle(text.parentElement!);
  context.font = `${fontStyle} ${fontWeight} ${fontSize} ${fontFamily}`;
  context.fillStyle = color;
  const range = document.createRange();
  for (const { 0: word, index } of text.textContent!.matchAll(/\S+/g)) {
    range.setStart(text, index);
    range.setEnd(text, index + word.length);
    const { x, y } = range.getBoundingClientRect();
    context.fillText(word, x, y + context.measureText(word).fontBoundingBoxAscent);
  }
}

/** Draws the frame's photo about its centre, turned as the elements around it turn it, and cut off at the frame. */
function drawFrame(context: CanvasRenderingContext2D, frame: HTMLElement): void {
  const image = frame.querySelector('img')!;
  const [edges, box] = [frame.getBoundingClientRect(), image.getBoundingClientRect()];
  context.save();
  context.beginPath();
  context.rect(edges.x, edges.y, edges.width, edges.height);
  context.clip();
  context.fillStyle = FRAME_BACKGROUND;
  context.fill();
  context.translate(box.x + box.width / 2, box.y + box.height / 2);
  // The viewer may have zoomed in on the whole frame.
  const zoom = edges.width / parseFloat(getComputedStyle(frame).width);
  context.scale(zoom, zoom);
  for (let around: Element = image; around !== frame; around = around.parentElement!) {
    const { a, b, c, d } = new DOMMatrix(getComputedStyle(around).transform);
    context.transform(a, b, c, d, 0, 0);
  }
  const [width, height] = (['width', 'height'] as const).map((side) => parseFloat(getComputedStyle(image)[side]));
  context.drawImage(image, -width / 2, -height / 2, width, height);
  context.restore();
}

/** A view of framed photos and plain words. A browser cannot picture an element, so each is drawn in its place. */
export function jpegOfView(view: View): Promise<Uint8Array> {
  const element = view as unknown as HTMLElement;
  const whole = element.getBoundingClientRect();
  const scale = PHOTO_EDGE / Math.min(whole.width, whole.height);
  return drawJpeg({ width: Math.round(whole.width * scale), height: Math.round(whole.height * scale) }, (context) => {
    context.scale(scale, scale);
    context.translate(-whole.x, -whole.y);
    context.fillStyle = getComputedStyle(element).backgroundColor;
    context.fillRect(whole.x, whole.y, whole.width, whole.height);
    for (const image of Array.from(element.querySelectorAll('img'))) drawFrame(context, frameOf(image, element));
    const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) drawWords(context, texts.currentNode);
  });
}
