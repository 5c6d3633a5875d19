export function createMemoryStorage() {
    const valuesByKey = new Map();
    return {
        getItem: async key => valuesByKey.get(key) ?? null,
        setItem: async (key, value) => valuesByKey.set(key, value),
    };
}
