import type { invites as en } from "../en/invites";

export const invites: typeof en = {
  title: "Einladen",
  card: {
    label: "QR-Code der Einladung zu {{pool}}, Code {{code}}",
    lead: "Komm in unseren Pool auf Rainpot",
    instruction: "Scannen oder diesen Code eingeben",
    fileName: "Rainpot-Einladung {{code}}",
  },
  share: {
    limits_one:
      "Mit dieser Einladung kann bis zum {{expiresAt, day}} noch {{count, number}} Person beitreten.",
    limits_other:
      "Mit dieser Einladung können bis zum {{expiresAt, day}} noch {{count, number}} Personen beitreten.",
    closing:
      "Der Beitritt endet früher, wenn {{goal, number}} Mitglieder bezahlt haben und der Pool startet.",
    caution:
      "Teile die Einladung nur in deiner Gruppe: Wer beitritt und bezahlt, kann für eine Jury ausgelost werden.",
    message:
      "Mach mit bei „{{pool}}“ auf Rainpot. Wir zahlen in einen gemeinsamen Topf, der unsere Sachen absichert, und bekommen zurück, was übrig bleibt.\n\n{{url}}\nEinladungscode: {{code}}",
    link: "Link teilen",
    picture: "Bild teilen",
    download: "Bild speichern",
    copyLink: "Link kopieren",
    copyCode: "Code kopieren",
    linkCopied: "Link kopiert",
    codeCopied: "Code kopiert",
    messageCopied: "Einladung kopiert. Füge sie in einen Chat oder eine Mail ein.",
    notCopied: "Kopieren ist hier gesperrt. Markiere den Link und kopiere ihn selbst.",
  },
  none: {
    title: "Keine offene Einladung",
    message: "Erstelle einen Code, damit weitere Leute beitreten können.",
  },
  closed: "Einladen ist nicht möglich",
  list: {
    title: "Alle Codes",
    uses: "{{used, number}} von {{uses, number}} genutzt",
    until: "bis {{expiresAt, day}}",
    by: "von {{name}}",
  },
  state: {
    open: "Offen",
    pool_started: "Pool gestartet",
    revoked: "Zurück\u00ADgezogen",
    expired: "Abgelaufen",
    pool_cancelled: "Pool abgesagt",
    used_up: "Aufgebraucht",
  },
  create: {
    action: "Neuer Code",
    title: "Neuer Einladungs\u00ADcode",
    uses: "Für wie viele Personen",
    usesHint: "Lass das Feld leer, dann reicht er für den ganzen Pool.",
    days: "Für wie viele Tage",
    daysHint: "Lass das Feld leer, dann gilt er bis zum {{deadline, day}}.",
    submit: "Code erstellen",
    done: "Du kannst {{code}} jetzt teilen",
  },
  revoke: {
    action: "Zurückziehen",
    title: "Einladung zurückziehen?",
    consequence:
      "Mit {{code}} kann dann niemand mehr beitreten. Wer schon beigetreten ist, bleibt im Pool.",
    confirm: "Zurückziehen",
    done: "Einladung zurück\u00ADgezogen",
  },
  roster: {
    title: "Liste einladen",
    hint: "Alle bekommen per Mail einen eigenen Link",
    lead: "Alle auf deiner Liste bekommen eine Mail mit einem Link, der einmal gilt. Vor dem Senden siehst du, wer eingeladen wird.",
    file: {
      title: "Aus einer Tabelle",
      hint: "Speichere deine Mitgliederliste als CSV; die Reihenfolge der Spalten ist egal. Bis zu {{max, number}} Adressen und {{megabytes}} MB.",
      choose: "CSV-Datei wählen",
    },
    paste: {
      title: "Oder Adressen einfügen",
      label: "E-Mail-Adressen",
      hint: "So, wie sie aus einer Mail oder Tabelle kommen. Namen dazwischen stören nicht.",
      submit: "Liste prüfen",
      source: "Eingefügte Adressen",
    },
    unverified: {
      title: "Bestätige zuerst deine eigene Adresse",
      message:
        "Die Einladungen tragen deinen Namen. Rainpot sendet sie deshalb erst, wenn {{email}} bestätigt ist.",
      action: "Adresse bestätigen",
    },
    preview: {
      toInvite_one: "{{count, number}} Person wird eingeladen",
      toInvite_other: "{{count, number}} Personen werden eingeladen",
      nobodyNew: "Alle sind schon dabei oder eingeladen",
      noAddresses: "Keine E-Mail-Adressen gefunden",
      notToday: "Für heute sind keine Einladungen übrig",
      send_one: "{{count, number}} Einladung senden",
      send_other: "{{count, number}} Einladungen senden",
      sent_one: "{{count, number}} Einladung ist unterwegs",
      sent_other: "{{count, number}} Einladungen sind unterwegs",
      change: "Andere Liste verwenden",
      group: "{{name}} ({{count, number}})",
      now: "Werden eingeladen",
      later: "Über dem Tageslimit",
      alreadyMembers: "Schon Mitglied",
      alreadyInvited: "Schon eingeladen",
      skipped: "Zeilen ohne gültige Adresse",
      row: "Zeile {{row, number}}: {{text}}",
      more: "und {{count, number}} weitere",
      repeats_one: "{{count, number}} doppelte Adresse zählt nur einmal.",
      repeats_other: "{{count, number}} doppelte Adressen zählen nur einmal.",
    },
    limit: {
      title: "Du kannst in 24 Stunden {{max, number}} Einladungen senden",
      message:
        "Verwende diese Liste morgen noch einmal für den Rest; wer dann schon eingeladen ist, wird ausgelassen. Oder teile den Einladungslink, der ohne Mail auskommt.",
      action: "Stattdessen Link teilen",
    },
  },
};
