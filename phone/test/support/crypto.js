// expo-crypto by Node's own. The mock that comes with it gives no hash and no random numbers.
import { createHash, randomFillSync } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export const digestStringAsync = async (algorithm, text) =>
  createHash(algorithm.replace("-", "")).update(text).digest("hex");

export const getRandomValues = (array) => randomFillSync(array);
