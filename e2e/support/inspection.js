// Reads what the screen exposes to the eye and to a screen reader.

const CONTROL_SELECTOR =
    "input, textarea, button, a, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]";
const MIN_TARGET_SIZE = 44;

/** Returns the visible text, accessibility labels and input values, one a line. */
export function readExposedText(page) {
    return page.locator("#phone").evaluate(root => {
        const elements = [...root.querySelectorAll("*")].filter(element =>
            element.checkVisibility({ visibilityProperty: true }),
        );
        const attributes = elements.flatMap(element => [
            element.ariaLabel,
            element.ariaValueText,
            element.value,
        ]);
        return [root.innerText, ...attributes].filter(Boolean).join("\n");
    });
}

/** Describes each control that has no name, or a target below 44 points. */
export async function listInaccessibleControls(page) {
    const controls = await page
        .locator("#phone")
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll(elements =>
            elements.map(element => ({
                name: (element.ariaLabel ?? element.innerText).trim(),
                size: Math.min(element.offsetWidth, element.offsetHeight),
            })),
        );
    return controls.filter(
        ({ name, size }) => name === "" || size < MIN_TARGET_SIZE,
    );
}
