import { sharesSubnet } from "../network/adapters.js";

/**
 * `{ address }` to send from, or `{ problem }`. A lighting adapter often has several addresses
 * (2.x and 10.x), and the right one is on the destination's subnet.
 */
export function addressOnAdapter(adapters, name, destination) {
  const usable = (key) => adapters[key].filter(({ family }) => family === "IPv4");
  const names = Object.keys(adapters).filter((key) => usable(key).length);
  const found = names.find((key) => key.toLowerCase() === name.toLowerCase());
  if (!found) {
    const others = names.map((key) => `"${key}"`).join(", ") || "none";
    return { problem: `The adapter "${name}" is missing or not connected. Connected: ${others}.` };
  }
  const entries = usable(found);
  const near = entries.find((entry) => destination && sharesSubnet(entry, destination));
  return { address: (near ?? entries[0]).address };
}

export const isThisComputer = (adapters, address) =>
  address.startsWith("127.") ||
  Object.values(adapters()).some((entries) => entries.some((entry) => entry.address === address));
