import type { outlook as en } from "../en/outlook";

export const outlook: typeof en = {
  title: "Ausblick",
  titleAtStart: "Ausblick mit {{size, number}} Mitgliedern",
  verdict: {
    years: "In {{odds}} Jahren wie diesem wird jeder Schadenfall voll bezahlt.",
    periods: "In {{odds}} Laufzeiten wie dieser wird jeder Schadenfall voll bezahlt.",
  },
  odds: {
    about: "etwa {{cases}} von 100",
    above: "mehr als {{cases}} von 100",
    below: "weniger als {{cases}} von 100",
  },
  bySize: {
    members: "{{size, number}} Mitglieder",
    description:
      "Diagramm der Chance, dass jeder Schadenfall voll bezahlt wird, von {{smallest, number}} bis {{largest, number}} Mitgliedern. Die wichtigsten Zahlen folgen.",
    caption:
      "Diese Chance je nach Größe des Pools; der Punkt steht für {{size, number}} Mitglieder. Sie springt, sobald der Topf für einen Verlust mehr reicht, und sinkt dazwischen etwas.",
  },
  bands: {
    question: "Wie viel vom heutigen Topf kosten Schäden noch?",
    upTo: { quarter: "0–¼", half: "¼–½", threeQuarters: "½–¾", whole: "¾–alles", beyond: "Mehr" },
    cases: { about: "{{cases}} %", above: ">{{cases}} %", below: "<{{cases}} %" },
    description: "Diagramm, wie viel vom Topf Schäden noch kosten könnten. {{figures}}.",
    caption:
      "Jede Säule zeigt, wie wahrscheinlich dieser Anteil ist. In der letzten reicht der Topf nicht.",
  },
  surplus: "Überschuss bei dieser Größe",
  refund: {
    likely: "Deine erwartete Rückzahlung",
    mostly: "Übliche Spanne",
    range: "{{low, money}} bis {{high, money}}",
  },
  assumptions: {
    title: "Was dabei angenommen wird",
    lossRate:
      "{{lossRate, percent}} solcher Gegenstände gehen im Jahr verloren. Das ist geschätzt und kann bei euch anders sein.",
    totalLoss:
      "Jeder Schaden zählt als Totalverlust und kostet {{payoutPercent}}\u00a0% des restlichen Schutzes. Reparaturen kosten weniger, was euch zugutekommt.",
    atStart:
      "Wer noch nicht bezahlt hat, bringt einen Gegenstand mit: im Durchschnittswert der bisher bezahlten oder, solange es keine gibt, im Höchstwert.",
    running:
      "Es zählt nur die restliche Laufzeit. Offene Schadenfälle gelten als anerkannt; noch nicht gemeldete zählen nicht.",
    surplus:
      "Der Überschuss ist der Durchschnitt aller Verläufe. Die Rückzahlung ist die des mittleren, und 8 von 10 liegen in der üblichen Spanne.",
    independence:
      "Schäden gelten als voneinander unabhängig. Ein Ereignis, das viele trifft, etwa ein Einbruch im Vereinsheim, steckt nicht in diesen Zahlen und könnte den Topf leeren.",
  },
};
