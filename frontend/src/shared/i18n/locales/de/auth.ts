import type { auth as en } from "../en/auth";

export const auth: typeof en = {
  tagline:
    "Ein gemeinsamer Topf für Regentage. Sichere Handys, Räder und Instrumente mit deinem Verein ab.",
  fields: {
    email: "E-Mail",
    account: "Konto",
    password: "Passwort",
    newPassword: "Neues Passwort",
    passwordHint: "Mindestens {{min}} Zeichen.",
    name: "Dein Name",
    nameHint: "So sehen dich die anderen in deinen Pools.",
    optionalNameHint: "Optional. So sehen dich die anderen in deinen Pools.",
    code: "Code",
  },
  signIn: {
    title: "Anmelden",
    forgot: "Passwort vergessen?",
    toSignUp: "Konto erstellen",
    forLink: "Melde dich an, um deinen Link zu öffnen.",
    expired: "Du wurdest abgemeldet. Melde dich wieder an, um weiterzumachen.",
    deleted: "Dein Konto und deine persönlichen Daten wurden gelöscht.",
  },
  checkMail: "Schau in dein Postfach",
  signUp: {
    title: "Registrieren",
    welcome: "Willkommen bei Rainpot",
    purpose:
      "Erstelle einen Pool für deinen Verein oder tritt einem bei. Du zahlst erst, wenn du etwas absicherst.",
    invited: "Erstelle dein Konto, dann geht es direkt mit deiner Einladung weiter.",
    toSignIn: "Ich habe schon ein Konto",
  },
  reset: {
    title: "Passwort zurücksetzen",
    ask: "Gib die Adresse deines Kontos ein. Wir schicken dir einen Code.",
    send: "Code senden",
    sent: "Wenn es zu {{email}} ein Konto gibt, ist ein Code dorthin unterwegs. Gib ihn mit deinem neuen Passwort ein.",
    fromLink: "Wähle ein neues Passwort für {{email}}.",
    lastStep: "Ein letzter Schritt",
    save: "Speichern und anmelden",
    again: "Neuen Code anfordern",
  },
  server: {
    title: "Server\u00ADadresse",
    current: "Server: {{host}}",
    find: "Finde deinen Verein",
    explanation:
      "Die Pools deines Vereins liegen auf seinem Rainpot-Server. Gib dessen Adresse ein oder füge einen Einladungslink ein.",
    field: "Adresse",
    hint: "Zum Beispiel pools.example.org",
    save: "Diesen Server verwenden",
    notAnAddress: "Gib eine Adresse wie pools.example.org ein.",
    notFound: "Unter dieser Adresse antwortet kein Rainpot-Server.",
  },
  invitation: {
    title: "Deine Einladung",
    invitedTo: "Du bist zu „{{name}}“ eingeladen",
    refused: "Diese Einladung gilt nicht",
    payTitle: "Was du zahlst",
    pay: "Einen Beitrag für {{periodMonths}} Monate: {{premiumAtCap, money}} für einen Gegenstand im Wert von {{coverCap, money}}, für einen günstigeren weniger.",
    getTitle: "Was du bekommst",
    get: "Geht dein Gegenstand verloren, wird er gestohlen oder beschädigt und stimmt eine Jury aus Mitgliedern zu, zahlt der Pool {{payoutPercent}}\u00a0% des Schadens. Was am Ende übrig ist, bekommt ihr zurück.",
    riskTitle: "Was du riskierst",
    risk: "Deinen Beitrag, nie mehr. Das ist keine Versicherung: Reicht der Topf nicht, wird ein Schaden nur zum Teil oder gar nicht bezahlt.",
    signUp: "Registrieren und beitreten",
    noCharge: "Abgebucht wird erst, wenn du einen Gegenstand einträgst und bestätigst.",
  },
  how: {
    title: "So funktioniert’s",
    motto: "Ein Topf für den ganzen Verein",
    intro:
      "Ein Verein sichert die kleinen Wertsachen seiner Mitglieder aus einem gemeinsamen Topf ab.",
    gather: {
      title: "Tut euch zusammen",
      text: "Jemand von euch erstellt einen Pool und lädt die anderen ein. Rainpot berechnet den Beitrag und wie viele Mitglieder der Pool braucht.",
    },
    pay: {
      title: "Eintragen und einmal zahlen",
      text: "Der Schutz beginnt, sobald genug Mitglieder gezahlt haben. Dauert das länger als {{formingDays}} Tage, bekommen alle ihren Beitrag ganz zurück.",
    },
    claim: {
      title: "Mitglieder entscheiden",
      text: "Nach Verlust, Diebstahl oder Beschädigung stimmen bis zu {{jurySize}} ausgeloste Mitglieder geheim ab. Stimmen sie zu, bekommst du {{payoutPercent}}\u00a0% des beantragten Betrags, soweit der Topf reicht.",
    },
    refund: {
      title: "Der Rest kommt zurück",
      text: "Nach Ende der Laufzeit wird der Rest des Topfs im Verhältnis eurer Beiträge verteilt.",
    },
  },
};
