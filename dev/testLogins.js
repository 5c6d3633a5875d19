// The members of the demo team; see server/dev/logins.py.
export const TEST_LOGINS = {
    owner: "jordan@example.com",
    helper: "priya@example.com",
    packer: "sam@example.com",
};
