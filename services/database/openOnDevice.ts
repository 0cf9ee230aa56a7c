import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { deleteDatabaseAsync } from "expo-sqlite";

import { oncePerRuntime } from "@/utils/oncePerRuntime";

import { connect } from "./connection";
import { DiaryDatabase } from "./DiaryDatabase";
import { keepingStatements } from "./keepingStatements";

// A damaged file is set aside by moving on to the next name, so it is never written or moved.

const FILE_NUMBER_KEY = "diaryFileNumber";

const readFileNumber = async () => Number(await AsyncStorage.getItem(FILE_NUMBER_KEY)) || 1;
const fileName = (number: number) => (number === 1 ? "diary.db" : `diary-${number}.db`);

/**
 * Android hands a second opening the same native database, and closes it when the first wrapper is
 * collected. So Try again, and the remount after a change of font size, get the first connection.
 */
const connection = (name: string) => oncePerRuntime(`connection to ${name}`, () => connect(name));

/** There is also one queue, so that a remount cannot cut into a running transaction. */
export const openOnDevice = async () => {
  const name = fileName(await readFileNumber());
  return oncePerRuntime(name, async () =>
    DiaryDatabase.open(keepingStatements(await connection(name)), {
      now: () => Date.now(),
      newId: () => randomUUID(),
    }),
  );
};

/** The next opening makes a new, empty file. */
export const setFileAside = async () => {
  const number = await readFileNumber();
  await AsyncStorage.setItem(FILE_NUMBER_KEY, String(number + 1));
  // An open file could not be deleted later. One that is too damaged to open needs no closing.
  await connection(fileName(number))
    .then((database) => database.closeAsync())
    .catch(() => undefined);
};

export const deleteFilesSetAside = async () => {
  for (let number = (await readFileNumber()) - 1; number > 0; number--) {
    await deleteDatabaseAsync(fileName(number)).catch((error: unknown) => {
      // An earlier Delete all has taken it.
      if (!/not found/i.test(String(error))) throw error;
    });
  }
};
