import { BlockList } from "node:net";

function reaches({ cidr }, destination) {
  const subnet = new BlockList();
  const [address, bits] = cidr.split("/");
  subnet.addSubnet(address, Number(bits));
  return subnet.check(destination);
}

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
  const near = entries.find((entry) => entry.cidr && destination && reaches(entry, destination));
  return { address: (near ?? entries[0]).address };
}

export const isThisComputer = (adapters, address) =>
  address.startsWith("127.") ||
  Object.values(adapters()).some((entries) => entries.some((entry) => entry.address === address));
