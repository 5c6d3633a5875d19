import zones from "@vvo/tzdb/raw-time-zones.json";
import { joinDetails } from "./text";

// A zone's `group` holds its aliases, and the country's other zones that keep the same time.
const zonesByName = new Map(
    zones
        .flatMap(zone => zone.group.map(name => [name, zone]))
        .concat(zones.map(zone => [zone.name, zone])),
);

/** Returns `name`, then its aliases, then the other zones of the same standard time. */
export function listEquivalentTimeZones(name) {
    const zone = zonesByName.get(name);
    const similarNames = zones
        .filter(
            ({ alternativeName }) => alternativeName === zone?.alternativeName,
        )
        .map(similarZone => similarZone.name);
    return [name, ...(zone?.group ?? []), ...similarNames];
}

/** "America/New_York" → "New York" */
export function formatTimeZone(name) {
    return name.split("/").pop().replace(/_/g, " ");
}

function buildOption(name) {
    const zone = zonesByName.get(name);
    return {
        id: name,
        code: zone?.countryCode ?? "UTC",
        title: formatTimeZone(name),
        subtitle: joinDetails(zone?.alternativeName, zone?.countryName),
        keywords:
            zone &&
            [
                ...zone.mainCities,
                ...zone.group.map(formatTimeZone),
                zone.abbreviation,
            ].join(" "),
    };
}

/** Returns `preferredNames`, then the other zones of their countries, then all the rest. */
export function listTimeZoneOptions(preferredNames) {
    const countryCodes = preferredNames.map(
        name => zonesByName.get(name)?.countryCode,
    );
    const domesticZones = zones.filter(zone =>
        countryCodes.includes(zone.countryCode),
    );
    const names = [...domesticZones, ...zones].map(zone => zone.name);
    return [...new Set([...preferredNames, ...names])].map(buildOption);
}
