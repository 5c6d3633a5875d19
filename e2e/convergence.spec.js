import { expect, test } from "@playwright/test";
import { runScenario } from "./convergence/scenario";
import { apiUrl } from "./support/instance";

for (const seed of [1, 2, 3, 4, 5]) {
    test(`three devices converge despite network faults and restarts (seed ${seed})`, async () => {
        const { violations, appliedCount } = await runScenario({
            apiUrl,
            seed,
        });

        expect(violations).toEqual([]);
        expect(appliedCount).toBeGreaterThan(50);
    });
}
