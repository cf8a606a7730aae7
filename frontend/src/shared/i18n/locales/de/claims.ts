import type { claims as en } from "../en/claims";

export const claims: typeof en = {
  titles: {
    claims: "Schadenfälle",
    fileClaim: "Schaden melden",
    claim: "Schadenfall",
    juryDuty: "Jury",
  },
  removedItem: "Entfernter Gegenstand",
  removedText: "Zusammen mit dem Konto gelöscht.",
  privateReason: "Das bekommt kein Mitglied zu sehen.",
  openPool: "Pool öffnen",
  type: { loss: "Verlust", theft: "Diebstahl", damage: "Beschädigung" },
  status: {
    in_review: "In Prüfung",
    escalated: "Weiter\u00ADgeleitet",
    approved: "Anerkannt",
    paid: "Ausgezahlt",
    denied: "Abgelehnt",
    withdrawn: "Zurück\u00ADgezogen",
  },
  badges: { partial: "Teil\u00ADauszahlung", appeal: "Einspruch", voted: "Abgestimmt" },
  terms: {
    title: "Bedingungen",
    read: "Bedingungen lesen",
    covered: "Was geschützt ist",
    excluded: "Was nicht geschützt ist",
    evidence: "Nachweise im Schadenfall",
  },
  list: {
    file: "Schaden melden",
    emptyTitle: "Noch keine Schadenfälle",
    emptyMessage:
      "Wenn ein geschützter Gegenstand verloren geht, gestohlen oder beschädigt wird, steht der Fall hier.",
  },
  jury: {
    emptyTitle: "Du bist in keiner Jury",
    emptyMessage:
      "Für jeden Schadenfall werden bis zu {{jurors}} Mitglieder ausgelost. Trifft es dich, sagen wir Bescheid, und du hast {{hours}} Stunden für deine Stimme.",
    voteBy: "Abstimmen bis {{deadline, moment}}",
    decideBy: "Entscheiden bis {{deadline, moment}}",
    endsAt: "Abstimmung bis {{deadline, moment}}",
    progress: "Bisher {{voteCount}} von {{jurorCount}} Stimmen",
    turnout: "{{voteCount}} von {{jurorCount}} Stimmen abgegeben",
  },
  filing: {
    nothingTitle: "Nichts zu melden",
    notNow: "Zurzeit kannst du nichts Neues melden",
    noItems: "Du hast in diesem Pool keinen bezahlten Gegenstand.",
    toItems: "Zu meinen Gegenständen",
    obstacle: {
      appealable:
        "Dein letzter Fall dazu wurde abgelehnt. Geht es um denselben Vorfall, leg Einspruch ein.",
      claim_open: "Ein Schadenfall zu diesem Gegenstand wartet auf die Entscheidung.",
      cover_not_started: "Der Schutz für diesen Gegenstand beginnt am {{date, day}}.",
      cover_used_up: "Anerkannte Schadenfälle haben den Schutz dieses Gegenstands aufgebraucht.",
      already_heard:
        "Ein früherer Fall wurde abgelehnt oder zurückgezogen. Du kannst nur melden, was danach passiert ist.",
    },
    openClaim: "Schadenfall öffnen",
    openToAppeal: "Für Einspruch öffnen",
    incident: "Der Vorfall",
    description: "Was ist passiert?",
    descriptionHint: "Schreib in mindestens {{min}} Zeichen, wo, wann und wie.",
    amount: "Beantragter Betrag",
    amountHint:
      "Was Reparatur oder Ersatz kosten, bis zu {{coverLeft, money}}. {{percent}} % trägst du selbst.",
    payout: "Wird der Fall anerkannt, bekommst du {{payout, money}}, soweit der Topf reicht.",
    photos: "Fotos",
    photosHint: "Ist der Gegenstand weg, zeig den Ort, einen Kaufbeleg oder die Anzeige.",
    policeReference: "Aktenzeichen der Polizei (optional)",
    policeReferenceHint: "Das sieht außer dir nur, wer über den Fall entscheidet.",
    whatNext:
      "Die Mitglieder dieses Pools können deine Meldung lesen. Aus ihnen wird eine Jury ausgelost, die {{hours}} Stunden zum Abstimmen hat.",
    submit: "Meldung absenden",
    filed: "Dein Schaden ist gemeldet",
  },
  headline: {
    vote: "Dieser Fall braucht deine Stimme",
    decide: "Dieser Fall braucht deine Entscheidung",
    answer: "Die Jury hat eine Frage an dich",
    in_review: "Eine Jury prüft diesen Fall",
    escalated: "Dieser Fall liegt bei der Organisator:in",
    approved: "Anerkannt, mit {{payout, money}} Auszahlung",
    approvedToMe: "Anerkannt: Du bekommst {{payout, money}}",
    approvedInPart: "Anerkannt, mit bisher {{payout, money}} Auszahlung",
    approvedUnfunded: "Anerkannt, aber im Topf ist kein Geld frei",
    paid: "Anerkannt, {{payout, money}} wurden ausgezahlt",
    paidToMe: "Anerkannt, du hast {{payout, money}} erhalten",
    denied: "Dieser Fall wurde abgelehnt",
    withdrawn: "Dieser Fall wurde zurück\u00ADgezogen",
  },
  briefing: {
    vote: "Du wurdest aus den Mitgliedern von „{{pool}}“ ausgelost. Lies den Fall und die Bedingungen und stimme dann unten ab.",
    decide:
      "Du organisierst „{{pool}}“. Lies den Fall und die Bedingungen und entscheide dann unten.",
  },
  detail: {
    decide:
      "Keine Jury konnte ihn klären. Entscheide bis {{when, moment}}, sonst zählen die bisherigen Stimmen.",
    voting: "Die Abstimmung endet am {{when, moment}} oder sobald eine Mehrheit steht.",
    extended: "Die Abstimmung wurde um {{hours}} Stunden verlängert, bis {{when, moment}}.",
    escalated: "Keine Jury konnte ihn klären. Die Organisator:in entscheidet bis {{when, moment}}.",
    withdrawn: "Im Topf wird dafür nichts mehr zurückgehalten.",
    jury: "Die Jury hat am {{when, day}} entschieden.",
    organizer: "Die Organisator:in hat am {{when, day}} entschieden.",
    own_claim_rule:
      "Keine Jury konnte ihn klären, und über den eigenen Fall darf die Organisator:in nicht entscheiden.",
    votes_cast:
      "Die Organisator:in hat nicht rechtzeitig entschieden, also zählten die abgegebenen Stimmen.",
  },
  money: {
    requested: "Beantragt",
    ownShare: "Eigenanteil ({{percent}} %)",
    payout: "Auszahlung",
    ifApproved: "Auszahlung bei Anerkennung",
    short: {
      undecided: "Für die volle Auszahlung fehlen im Topf derzeit {{missing, money}}.",
      approved:
        "Es fehlen noch {{missing, money}}. Sie folgen, wenn vor dem Abschluss des Pools Geld frei wird.",
      paid: "Die restlichen {{missing, money}} konnte der Topf bis zum Abschluss nicht zahlen.",
    },
  },
  facts: {
    item: "Gegenstand",
    type: "Art des Vorfalls",
    date: "Tag des Vorfalls",
    coveredFrom: "Geschützt seit",
    declaredValue: "Angegebener Wert",
    serialNumber: "Seriennummer",
    policeReference: "Aktenzeichen",
  },
  evidence: {
    title: "Nachweise",
    registered: "Beim Eintragen",
    claimed: "Zum Schadenfall",
    morePhotos: "Weitere Fotos (optional)",
    permanent: "Nach dem Senden lässt sich nichts mehr ändern oder löschen.",
  },
  earlier: {
    mine: {
      none: "Du hast in diesem Pool keine früheren Fälle.",
      title_one: "Dein früherer Fall",
      title_other: "Deine {{count}} früheren Fälle",
    },
    theirs: {
      none: "Von diesem Mitglied gibt es hier keine früheren Fälle.",
      title_one: "Ein früherer Fall dieses Mitglieds",
      title_other: "{{count}} frühere Fälle dieses Mitglieds",
    },
    sameItem: "Derselbe Gegenstand",
  },
  observations: {
    title: "Einen Blick wert",
    early_incident: "Der Vorfall war am {{dayOfCover}}. Tag des Schutzes.",
    matches_registration_photo:
      "Dieses Foto gleicht einem, mit dem der Gegenstand eingetragen wurde.",
    matches_other_item_photo: "Dieses Foto gleicht dem eines anderen Gegenstands in diesem Pool.",
    matches_other_claim_photo: "Dieses Foto gleicht einem aus einem anderen Schadenfall.",
    openOther: "Anderen Schadenfall öffnen",
    caution: "Rainpot vermerkt das automatisch. Oft gibt es eine einfache Erklärung.",
    explain:
      "Auch die Jury sieht diese automatischen Hinweise. Mit „Nachweis ergänzen“ kannst du sie erklären.",
  },
  questions: {
    title: "Fragen und Ergänzungen",
    theJury: "Die Jury",
    unanswered: "Unbeantwortet",
    addedBy: "Ergänzt von {{name}}",
    whoReads: "Das liest nur, wer den Schaden gemeldet hat oder darüber entscheidet.",
    onlyYou: "Fragen und Ergänzungen liest außer dir nur, wer über den Fall entscheidet.",
  },
  ask: {
    action: "Frage stellen",
    title: "Frage zum Schadenfall",
    message: "Deine Frage erscheint im Namen der Jury. Schreib nichts, was dich verrät.",
    label: "Deine Frage",
    submit: "Frage senden",
  },
  answer: {
    action: "Antworten",
    title: "Die Jury fragt",
    label: "Deine Antwort",
    submit: "Antwort senden",
    done: "Deine Antwort ist bei der Jury.",
  },
  addition: {
    action: "Nachweis ergänzen",
    title: "Deine Meldung ergänzen",
    label: "Was möchtest du ergänzen?",
    submit: "Ergänzung senden",
    done: "Dein Schadenfall ist ergänzt.",
  },
  verdict: { reason: "Deine Begründung", approve: "Anerkennen", deny: "Ablehnen" },
  vote: {
    title: "Deine Stimme",
    guidance:
      "Zeigen die Nachweise einen Schaden, den die Bedingungen abdecken? Niemand erfährt, wie du abstimmst.",
    hint: "Mindestens {{min}} Zeichen. Muss die Organisator:in entscheiden, liest sie das ohne deinen Namen.",
    share: "Meine Begründung ohne Namen mit der betroffenen Person teilen",
    approve: {
      title: "Für die Anerkennung stimmen?",
      confirm: "Für Anerkennung stimmen",
      cast: "Du hast für die Anerkennung gestimmt",
    },
    deny: {
      title: "Für die Ablehnung stimmen?",
      confirm: "Für Ablehnung stimmen",
      cast: "Du hast für die Ablehnung gestimmt",
    },
    paysInFull:
      "Stimmt die Mehrheit so, zahlt der Topf {{payout, money}} aus. Du kannst deine Stimme nicht ändern.",
    paysInPart:
      "Stimmt die Mehrheit so, zahlt der Topf {{payout, money}} aus, und insgesamt bis zu {{fullPayout, money}}, wenn Geld frei wird. Du kannst deine Stimme nicht ändern.",
    paysLater:
      "Im Topf ist gerade kein Geld frei. Stimmt die Mehrheit so, zahlt er bis zu {{fullPayout, money}} aus, falls wieder welches frei wird. Du kannst deine Stimme nicht ändern.",
    paysNothing:
      "Stimmt die Mehrheit so, wird nichts ausgezahlt. Du kannst deine Stimme nicht ändern.",
    done: "Deine Stimme ist abgegeben",
    locked: "Deine Stimme steht fest",
    secret: "Eine Stimme ist endgültig, und niemand erfährt, dass sie von dir ist.",
  },
  decision: {
    title: "Deine Entscheidung",
    hint: "Mindestens {{min}} Zeichen. Alle Mitglieder sehen sie beim Ergebnis.",
    approve: {
      title: "Diesen Fall anerkennen?",
      confirm: "Fall anerkennen",
    },
    deny: {
      title: "Diesen Fall ablehnen?",
      confirm: "Fall ablehnen",
    },
    paysInFull:
      "Der Topf zahlt jetzt {{payout, money}} aus. Du kannst deine Entscheidung nicht ändern.",
    paysInPart:
      "Der Topf zahlt jetzt {{payout, money}} aus, und insgesamt bis zu {{fullPayout, money}}, wenn Geld frei wird. Du kannst deine Entscheidung nicht ändern.",
    paysLater:
      "Im Topf ist gerade kein Geld frei. Er zahlt bis zu {{fullPayout, money}} aus, falls wieder welches frei wird. Du kannst deine Entscheidung nicht ändern.",
    paysNothing: "Es wird nichts ausgezahlt. Du kannst deine Entscheidung nicht ändern.",
    done: "Deine Entscheidung steht fest",
  },
  reasons: {
    title: "Begründungen",
    organizer: "Die Organisator:in",
    approve: "Aus der Jury, für Anerkennung",
    deny: "Aus der Jury, für Ablehnung",
  },
  standAside: {
    action: "Aus der Jury zurücktreten",
    title: "Aus dieser Jury zurücktreten?",
    message:
      "Tu das, wenn du nicht unbefangen urteilen kannst, etwa weil dir die Person nahesteht. Wenn möglich, wird für dich jemand nachgelost.",
    label: "Warum trittst du zurück?",
    submit: "Platz abgeben",
    done: "Du bist nicht mehr in dieser Jury.",
  },
  withdraw: {
    action: "Meldung zurückziehen",
    title: "Deine Meldung zurückziehen?",
    canRefile:
      "Du verzichtest auf bis zu {{fullPayout, money}}. Noch hat niemand abgestimmt, also kannst du den Schaden derselben Jury erneut melden.",
    final:
      "Du verzichtest auf bis zu {{fullPayout, money}}. Du kannst diesen Vorfall nicht erneut melden und keinen Einspruch einlegen.",
    label: "Warum ziehst du zurück?",
    submit: "Zurückziehen",
    done: "Deine Meldung ist zurückgezogen.",
  },
  appeal: {
    until: "Du kannst einmal Einspruch einlegen, bis {{deadline, moment}}.",
    action: "Einspruch einlegen",
    title: "Einspruch gegen die Ablehnung",
    message:
      "Mitglieder, die nicht in der ersten Jury waren, prüfen deinen Fall neu. Sind es zu wenige, entscheidet die Organisator:in. Diese Entscheidung ist endgültig.",
    label: "Warum sollte anders entschieden werden?",
    submit: "Einspruch senden",
    grounds: "Begründung des Einspruchs",
    open: "Einspruch öffnen",
    openFirst: "Erste Prüfung öffnen",
  },
  timeline: {
    title: "Verlauf",
    filed: "Schaden gemeldet",
    question_asked: "Die Jury hat nachgefragt",
    statement_added: "Nachweise ergänzt",
    juror_stood_aside: "Ein Jurymitglied ist zurück\u00ADgetreten",
    extended: "Abstimmung verlängert",
    escalated: "An die Organisator:in weiter\u00ADgeleitet",
    approved: "Fall anerkannt",
    denied: "Fall abgelehnt",
    withdrawn: "Meldung zurück\u00ADgezogen",
    payout_arrived: "Auszahlung angekommen",
    appealed: "Einspruch eingelegt",
  },
};
