import type { Category } from "@rainpot/rules/actuary";
import type { Language, Message } from "../core";
import type { CoverTerms } from "./schemas";

/** Part of every pool's terms. An organizer can neither change nor remove it. */
export const TERMS_NOTICE: Message = {
  en: "This pool is cost-sharing among its members, not an insurance policy. Payouts are limited to the money in the fund.",
  de: "In diesem Pool teilen sich die Mitglieder ihre Kosten; er ist keine Versicherung. Auszahlungen sind auf das Geld im Topf begrenzt.",
};

type TermsTable = Record<keyof CoverTerms, Message>;

const FOR_EVERY_POOL: TermsTable = {
  covered: {
    en: "Ask for the cost of the repair, or for the item's value if it is gone or beyond repair.",
    de: "Beantrage die Reparaturkosten oder, wenn der Gegenstand weg oder nicht zu retten ist, seinen Wert.",
  },
  excluded: {
    en: "Also not covered: damage done on purpose or before the cover began, and costs that a warranty, an insurer or someone else pays.",
    de: "Ebenfalls nicht geschützt: absichtliche Schäden, Schäden vor Beginn des Schutzes und Kosten, die eine Garantie, eine Versicherung oder jemand anderes übernimmt.",
  },
  evidence: {
    en: "For a theft, give the police reference. For a loss, say when you last had the item and where you looked.",
    de: "Nenne bei Diebstahl das Aktenzeichen der Polizei. Schreib bei Verlust, wann du den Gegenstand zuletzt hattest und wo du gesucht hast.",
  },
};

const BY_CATEGORY: Record<Category, TermsTable> = {
  electronics: {
    covered: {
      en: "Theft or loss of a registered device, and sudden damage such as a fall, a cracked screen or a spilled drink.",
      de: "Diebstahl oder Verlust eines eingetragenen Geräts und plötzliche Schäden, etwa durch einen Sturz, ein gesprungenes Display oder ein verschüttetes Getränk.",
    },
    excluded: {
      en: "Tired batteries, scratches that do not affect use, software faults and lost data.",
      de: "Schwache Akkus, Kratzer, die den Gebrauch nicht stören, Softwarefehler und verlorene Daten.",
    },
    evidence: {
      en: "Photos of the damage and of the whole device, with a repair quote or receipt.",
      de: "Fotos vom Schaden und vom ganzen Gerät, dazu ein Kostenvoranschlag oder die Rechnung.",
    },
  },
  eyewear: {
    covered: {
      en: "Theft or loss of registered glasses, and frames or lenses broken in an accident.",
      de: "Diebstahl oder Verlust einer eingetragenen Brille und versehentlich zerbrochene Fassungen oder Gläser.",
    },
    excluded: {
      en: "A change of prescription, worn coatings, light scratches and disposable lenses.",
      de: "Eine neue Sehstärke, abgenutzte Beschichtungen, leichte Kratzer und Einweglinsen.",
    },
    evidence: {
      en: "Photos of the broken glasses, with the optician's quote or receipt.",
      de: "Fotos der kaputten Brille, dazu ein Kostenvoranschlag oder die Rechnung des Optikgeschäfts.",
    },
  },
  instruments: {
    covered: {
      en: "Theft, loss or accidental damage of a registered instrument: at home, on the way, in rehearsal or on stage.",
      de: "Diebstahl, Verlust oder versehentliche Beschädigung eines eingetragenen Instruments: zu Hause, unterwegs, bei der Probe oder auf der Bühne.",
    },
    excluded: {
      en: "Strings, reeds, pads and drumheads, routine servicing, and slow damage from damp or heat.",
      de: "Saiten, Blätter, Polster und Felle, die übliche Wartung und allmähliche Schäden durch Feuchtigkeit oder Hitze.",
    },
    evidence: {
      en: "Photos of the damage and of the whole instrument, with a workshop's quote or receipt.",
      de: "Fotos vom Schaden und vom ganzen Instrument, dazu ein Kostenvoranschlag oder die Rechnung der Werkstatt.",
    },
  },
  bicycles: {
    covered: {
      en: "Theft of a registered bicycle or its fixed parts while it was locked, and damage from a crash or vandalism.",
      de: "Diebstahl eines eingetragenen, abgeschlossenen Fahrrads oder seiner fest verbauten Teile und Schäden durch Sturz oder Vandalismus.",
    },
    excluded: {
      en: "Theft of a bicycle left unlocked, punctures, worn parts and loose accessories.",
      de: "Diebstahl eines nicht abgeschlossenen Fahrrads, Reifenpannen, Verschleißteile und loses Zubehör.",
    },
    evidence: {
      en: "Photos of the damage with a workshop's quote, or of the lock and the place where the bicycle stood.",
      de: "Fotos vom Schaden mit einem Kostenvoranschlag der Werkstatt oder Fotos vom Schloss und vom Abstellort.",
    },
  },
  jewellery: {
    covered: {
      en: "Theft or loss of a registered piece, and accidental damage such as a broken clasp or a missing stone.",
      de: "Diebstahl oder Verlust eines eingetragenen Schmuckstücks und versehentliche Schäden, etwa ein gebrochener Verschluss oder ein fehlender Stein.",
    },
    excluded: {
      en: "Tarnish, scratches from everyday wear, resizing and sentimental value.",
      de: "Anlaufen, Tragespuren, Größenänderungen und der ideelle Wert.",
    },
    evidence: {
      en: "Close-up photos of the piece, with a jeweller's quote, a valuation or the receipt.",
      de: "Nahaufnahmen des Stücks, dazu ein Kostenvoranschlag, ein Wertgutachten oder der Kaufbeleg.",
    },
  },
  other: {
    covered: {
      en: "Theft or loss of a registered item, and sudden damage by accident.",
      de: "Diebstahl oder Verlust eines eingetragenen Gegenstands und plötzliche, versehentliche Schäden.",
    },
    excluded: {
      en: "Ordinary wear, and marks that do not affect use.",
      de: "Normale Abnutzung und Spuren, die den Gebrauch nicht stören.",
    },
    evidence: {
      en: "Photos of the damage and of the whole item, with a repair quote or receipt.",
      de: "Fotos vom Schaden und vom ganzen Gegenstand, dazu ein Kostenvoranschlag oder die Rechnung.",
    },
  },
};

/** The terms that a new pool starts with, for its organizer to edit. */
export function suggestedTerms(category: Category, language: Language): CoverTerms {
  const part = (name: keyof CoverTerms) =>
    `${BY_CATEGORY[category][name][language]} ${FOR_EVERY_POOL[name][language]}`;
  return { covered: part("covered"), excluded: part("excluded"), evidence: part("evidence") };
}
