package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
