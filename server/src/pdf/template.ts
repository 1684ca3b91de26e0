/** Typst source. All text comes in as JSON strings, so nothing that a person wrote is ever read as markup. */
export const TEMPLATE = `
#let words = json(bytes(sys.inputs.content))
#let (language, title, made, url, fonts, colors, logo, qr) = json(bytes(sys.inputs.setup))
#let color(name) = rgb(colors.at(name))
#let sans = text.with(font: fonts.sans)
#let mono = text.with(font: fonts.mono, features: (calt: 0))
#let muted = text.with(fill: color("muted"))
#let strong = text.with(weight: 600)
#let written(it) = {
  // Arabic looks small beside Latin of the same size.
  set text(dir: rtl, size: 1.12em) if it.direction == "rtl"
  par(it.text)
}
#let written-heading(it, level) = {
  set text(dir: rtl) if it.direction == "rtl"
  // A heading's text is also stored as one PDF string, which PDF/A limits to 32,767 bytes.
  if it.text.len() > 4000 { par(sans(weight: 600, it.text)) } else { heading(level: level, it.text) }
}
#let pill(tone, label) = box(
  fill: color(tone + "Tint"), radius: 9pt, inset: (x: 8pt, y: 5pt),
  sans(size: 8pt, weight: 600, fill: color(tone), label),
)
#let rule = line(length: 100%, stroke: 0.6pt + color("line"))

#set document(title: title, author: "Handfast", date: datetime(..made))
#set text(font: fonts.serif, fallback: false, size: 10pt, fill: color("text"), lang: language, hyphenate: false)
#set par(leading: 0.8em, spacing: 1em, linebreaks: "simple")
#pdf.attach(
  "version.json", bytes(sys.inputs.version),
  relationship: "source", mime-type: "application/json", description: words.footer.hashLabel,
)

// Each static part is one block with no context expression, so Typst lays it out once and reuses it on every page.
#let header = block(width: 100%, height: 18pt, {
  place(left + horizon, image(bytes(logo), width: 18pt, alt: "Handfast"))
  place(left + horizon, dx: 24pt, sans(size: 11pt, weight: 600, "Handfast"))
  place(right + horizon, pill(if words.status.completed { "success" } else { "warning" }, words.status.text))
})
#let footer = {
  set text(font: fonts.sans, size: 7.5pt)
  block(width: 100%, height: 22mm, stroke: (top: 0.6pt + color("line")), inset: (top: 3mm), {
    place(left + top, image(bytes(qr), width: 19mm, alt: url))
    place(left + horizon, dx: 23mm, stack(
      spacing: 5.5pt,
      muted(words.footer.codeLabel) + h(5pt) + mono(size: 9.5pt, words.footer.code),
      text(fill: color("primary"), url),
      10pt,
      muted(words.footer.hashLabel),
      mono(words.footer.hash),
    ))
  })
  place(right + top, dy: 18.7mm, context muted(
    (words.footer.page, str(here().page()), words.footer.of, str(counter(page).final().first())).join(" "),
  ))
}
#set page(
  paper: "a4", margin: (x: 22mm, top: 30mm, bottom: 40mm),
  header: header, header-ascent: 10mm, footer: footer, footer-descent: 7mm,
)

#show heading: set text(font: fonts.sans, weight: 600, size: 10.5pt)
#show heading: set block(above: 18pt, below: 10pt)
#show heading.where(level: 1): set text(size: 21pt)
#show heading.where(level: 1): set par(leading: 0.55em)
#show heading.where(level: 2): set text(size: 13pt)
#show heading.where(level: 3): set text(size: 11.5pt)

#written-heading(words.title, 1)
#block(above: 12pt, below: 24pt, sans(size: 9pt, muted(words.subtitle)))

#{
  // A heading has its own space, and a gap under it would let it end a page.
  let under-heading = false
  for it in words.blocks {
    if it.text.trim() == "" {
      if not under-heading { v(6pt) }
    } else {
      under-heading = it.level > 0
      if under-heading { written-heading(it, it.level + 1) } else { written(it) }
    }
  }
}

#set text(font: fonts.sans, size: 8.5pt)
#set par(leading: 0.65em, spacing: 0.8em)
#set align(left)
#block(above: 22pt, grid(
  columns: (1fr, auto, 1fr), column-gutter: 8pt, align: horizon, rule, muted(size: 7.5pt, words.endOfText), rule,
))

#let signature(it) = block(
  width: 100%, stroke: 0.6pt + color("line"), radius: 10pt, inset: 12pt, breakable: false,
  {
    strong(size: 8pt, fill: color("primary"), it.role)
    block(height: 52pt, width: 100%, above: 6pt, below: 4pt, if it.drawing != none {
      image("/" + str(it.drawing.index) + ".jpg", width: 100%, height: 100%, fit: "contain", alt: it.drawing.alt)
    })
    rule
    strong(size: 10pt, written(it.name))
    par(muted(size: 8pt, it.note.replace(" UTC", sym.space.nobreak + "UTC")))
  },
)
#if words.signatures.blocks.len() > 0 {
  heading(level: 2, words.signatures.heading)
  let long-name = words.signatures.blocks.any(it => it.name.text.clusters().len() > 18)
  let across = if long-name or words.signatures.blocks.len() in (1, 2, 4) { 2 } else { 3 }
  grid(columns: (1fr,) * across, gutter: 10pt, ..words.signatures.blocks.map(signature))
}
#block(above: 14pt, par(muted(size: 7.5pt, words.disclaimer)))

#pagebreak()
#heading(level: 1, words.certificate.heading)
// Sized so that the certificate of two signers fits one page in each language.
#set text(size: 8pt)
#set par(leading: 0.6em, spacing: 0.7em)
#block(above: 12pt, below: 10pt, par(words.certificate.intro))
#show heading.where(level: 2): set text(size: 10pt)

#let section-heading(section) = block(
  fill: color("card"), radius: 7pt, inset: (x: 9pt, y: 6pt), below: 2pt, sticky: true,
  grid(
    columns: (1fr, auto), column-gutter: 8pt, align: horizon,
    written-heading(section.heading, 2),
    if section.tag != none { strong(fill: color("primary"), section.tag) },
  ),
)
#let fact-table(facts) = grid(
  columns: (120pt, 1fr), inset: (left: 9pt, y: 4pt),
  stroke: (_, y) => if y > 0 { (top: 0.4pt + color("line")) },
  ..facts.map(fact => {
    let lines = fact.lines.map(written).join()
    (par(muted(fact.label)), if fact.at("mono", default: false) { mono(size: 7.7pt, lines) } else { lines })
  }).flatten(),
)
#let fact-paragraphs(facts) = block(above: 0pt, inset: (left: 9pt, top: 4pt), {
  set text(size: 7.5pt)
  set par(spacing: 1em)
  for fact in facts { par(strong(fact.label + ". ") + fact.lines.map(it => it.text).join(" ")) }
})

#let (..tables, explanation) = words.certificate.sections
#for (index, section) in tables.enumerate() {
  block(
    above: 8pt, below: 8pt, breakable: section.facts.any(fact => fact.lines.len() > 5),
    // The last party and the hashes stay with the explanation, so the last page is never nearly empty.
    sticky: index >= tables.len() - 2,
    section-heading(section) + fact-table(section.facts),
  )
}
#block(above: 8pt, breakable: false, section-heading(explanation) + fact-paragraphs(explanation.facts))
`;
