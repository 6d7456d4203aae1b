package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
  # Embeds the parts of an allOf, so that the rows of a report share one type for their figures.
  schema-merging-behavior: v1
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
