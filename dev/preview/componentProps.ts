/** The part of React's fiber node that links a DOM element to the components that rendered it. */
interface Fiber {
  type: unknown;
  memoizedProps: unknown;
  return: Fiber | null;
}

/**
 * Returns the props of the `component` whose root is `element`, or null if there is none.
 * react-native-web drops props without a meaning in HTML, so the DOM does not have them.
 */
export function findComponentProps<Props>(element: Element, component: unknown): Props | null {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  // A string type is the parent DOM element.
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === component) {
      return fiber.memoizedProps as Props;
    }
    fiber = fiber.return;
  }
  return null;
}
