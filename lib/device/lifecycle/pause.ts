/** Lets the screen draw and take a tap. */
export function pause(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
