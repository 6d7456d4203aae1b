// Package migrations embeds the database schema in the server binary.
package migrations

import "embed"

// Files holds the numbered migrations, in golang-migrate's naming scheme, and the directory "definitions".
// That has the views, functions and triggers that change with the product, each once in its current form.
//
//go:embed *.sql definitions/*.sql
var Files embed.FS
