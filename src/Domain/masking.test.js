import { maskFreeText } from "./masking";

test.each([
    ["Your refund of $1,079.99.", "Your refund of •••."],
    ["Paid 12,50 € today", "Paid ••• today"],
    ["The total is 130.63", "The total is •••"],
    ["Sent to a.b+c@mail.example.com.", "Sent to •••@•••."],
    ["Delivered to 418 Alder Row", "Delivered to ••••••••••••"],
    ["Order #102003418827 has 2 items", "Order #102003418827 has 2 items"],
])("maskFreeText turns %j into %j", (text, expected) => {
    expect(maskFreeText(text)).toBe(expected);
});
