export const OWNER_ROLES = ["owner"];
export const MANAGER_ROLES = ["owner", "helper"];
export const PACKER_ROLES = ["packer"];
export const ALL_ROLES = [...MANAGER_ROLES, ...PACKER_ROLES];
