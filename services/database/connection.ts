import { openDatabaseAsync } from "expo-sqlite";

export const connect = (name: string) => openDatabaseAsync(name);
