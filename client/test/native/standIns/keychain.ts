const passwords = new Map();

export const ACCESSIBLE = {};

export async function getGenericPassword({ service }) {
  return passwords.has(service) && { password: passwords.get(service) };
}

export async function setGenericPassword(_name, password, { service }) {
  passwords.set(service, password);
  return { service };
}

export async function resetGenericPassword({ service }) {
  return passwords.delete(service);
}
