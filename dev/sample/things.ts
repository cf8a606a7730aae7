import { minorUnitsPerWhole, type Category } from "@rainpot/rules";
import type { PoolRow } from "../../backend/src/features/poolAccess/poolRow";
import type { Subject } from "./pictures/photos";
import { inRotation } from "./rotation";

export interface Thing {
  name: string;
  subject: Subject;
  declaredValue: number;
}

const CATALOGUE: Record<Category, Record<string, Subject>> = {
  electronics: {
    "Pixel 8": "phone",
    "iPhone 14": "phone",
    "ThinkPad, second-hand": "laptop",
    "Galaxy S23": "phone",
    "Fairphone 5": "phone",
    "MacBook Air": "laptop",
    "iPhone 13 mini": "phone",
  },
  eyewear: {
    Varifocals: "glasses",
    "Reading glasses": "glasses",
    "Everyday glasses": "glasses",
    "Glasses for reading music": "glasses",
    "Titanium frames": "glasses",
  },
  instruments: {
    "Besson cornet": "trumpet",
    "Yamaha trumpet": "trumpet",
    "Tenor trombone": "trombone",
    Flugelhorn: "trumpet",
    "Marching snare": "drum",
    "Bass trombone": "trombone",
    "Soprano cornet": "trumpet",
  },
  bicycles: {
    "Steel tourer": "bicycle",
    "Gravel bike": "bicycle",
    "Winter road bike": "bicycle",
    "Commuter bike": "bicycle",
    "1984 Peugeot racer": "bicycle",
  },
  jewellery: { "Engagement ring": "ring", "Grandmother's ring": "ring", "Cocktail ring": "ring" },
  other: { "Hiking pack": "backpack", "Camera bag": "backpack", "Kit bag": "backpack" },
};

/** Something that fits the pool, worth 30 to 94 percent of its cap. Each place gets another. */
export function thingFor(
  { category, coverCap, currency }: Pick<PoolRow, "category" | "coverCap" | "currency">,
  place: number,
): Thing {
  const [name, subject] = inRotation(Object.entries(CATALOGUE[category]), place);
  const share = (30 + ((place * 37 + 25) % 65)) / 100;
  const whole = minorUnitsPerWhole(currency);
  return { name, subject, declaredValue: Math.round((coverCap * share) / whole) * whole };
}
