import type { ElementHandle, Locator } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'] as const;
/** react-native-web gives every pressable view a `tabindex`, with or without a role. */
const CONTROL_SELECTOR = ':is(button, input, textarea, a[href], [tabindex="0"])';
const EXCLUDED_SELECTORS = [
  '[aria-hidden="true"] *',
  // The scrim of react-native-raw-bottom-sheet takes no props. Every sheet also has a Close button.
  '[data-testid="TouchableOpacity"]',
];

/** Finds the controls in `scope` that lack a role, a label or a 44-point touch target. */
export async function findInaccessibleControls(scope: Locator): Promise<string[]> {
  const findByControlRole = (name?: RegExp) =>
    CONTROL_ROLES.map(role => scope.getByRole(role, { name }))
      .reduce((union, locator) => union.or(locator))
      .elementHandles();

  const controls = scope.locator(`${CONTROL_SELECTOR}:not(${EXCLUDED_SELECTORS.join()}):visible`);
  return scope.page().evaluate(
    ({ elements, elementsWithRole, elementsWithLabel, minSize }) =>
      elements.flatMap(element => {
        const description = element.ariaLabel || element.textContent || `<${element.localName}>`;
        const { offsetWidth: width, offsetHeight: height } = element;
        const violations = [];
        if (!elementsWithRole.includes(element)) {
          violations.push(`"${description}" has no role`);
        } else if (!elementsWithLabel.includes(element)) {
          violations.push(`"${description}" has no label`);
        }
        if (width < minSize || height < minSize) {
          violations.push(`"${description}" has a target of ${width} × ${height}`);
        }
        return violations;
      }),
    {
      // Queried first, since a virtualized list can render more rows between the queries.
      elements: (await controls.elementHandles()) as ElementHandle<HTMLElement>[],
      elementsWithRole: await findByControlRole(),
      elementsWithLabel: await findByControlRole(/\S/),
      minSize: MIN_TARGET_SIZE,
    },
  );
}
